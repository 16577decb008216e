import { fireEvent, render, screen } from '@testing-library/react-native'
import { queryClient } from '../lib/queryClient'
import { CrashBoundary } from './CrashBoundary'
import { Text } from './Text'

function ReadsTheCache() {
  if (queryClient.getQueryData(['odd'])) throw new Error('An answer of another shape')
  return <Text>Home</Text>
}

test('a stored answer that crashes a screen is dropped, and there is a way back', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {})
  queryClient.setQueryData(['odd'], {})
  render(<CrashBoundary>{() => <ReadsTheCache />}</CrashBoundary>)
  fireEvent.press(await screen.findByRole('button', { name: 'Go to Home' }))
  expect(screen.getByText('Home')).toBeTruthy()
})
