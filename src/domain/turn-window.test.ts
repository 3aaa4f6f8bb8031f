import { extendWindowBackward, extendWindowForward, openWindow } from './turn-window'

test('opens at the latest page, which stays open to new turns', () => {
  expect(openWindow(99, 99)).toEqual({ first: 92, last: undefined })
})

test('opens around an earlier turn', () => {
  expect(openWindow(40, 99)).toEqual({ first: 37, last: 44 })
})

test('paging far backward drops the latest turns', () => {
  expect(extendWindowBackward({ first: 68 }, 99)).toEqual({ first: 60, last: 91 })
})

test('paging forward reaches the latest turn again', () => {
  expect(extendWindowForward({ first: 60, last: 91 }, 99)).toEqual({ first: 68, last: undefined })
})
