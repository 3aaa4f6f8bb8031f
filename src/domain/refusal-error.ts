/** An input that a product rule refuses. `message` is for developers and `userMessage` for users. */
export class RefusalError extends Error {
  constructor(
    message: string,
    readonly userMessage: string,
  ) {
    super(message)
    this.name = 'RefusalError'
  }
}
