/** The installed release of @pydantic/genai-prices. A test fails if `version` is out of date. */
export const BUNDLED_PRICES_RELEASE = { version: '0.4.3', publishedOn: '2027-01-07' } as const
