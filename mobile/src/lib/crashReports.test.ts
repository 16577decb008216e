import { withoutCardNumbers } from './crashReports'

test('a crash report loses anything like a card number, at any depth', () => {
  const report = {
    message: 'Bad 5555 5555 5555 4444',
    extra: { typed: ['378282246310005', 'SK100002'] },
    timestamp: 1799294295123,
  }
  expect(withoutCardNumbers(report)).toEqual({
    ...report,
    message: 'Bad [card]',
    extra: { typed: ['[card]', 'SK100002'] },
  })
})
