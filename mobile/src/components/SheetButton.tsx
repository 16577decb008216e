import { useState, type ReactNode } from 'react'
import { Button, type ButtonProps } from './Button'

/** A button with the sheet that it opens. */
export function SheetButton({
  sheet,
  ...button
}: Omit<ButtonProps, 'onPress'> & { sheet: (close: () => void) => ReactNode }): ReactNode {
  const [open, setOpen] = useState(false)
  return (
    <>
      <Button {...button} onPress={() => setOpen(true)} />
      {open && sheet(() => setOpen(false))}
    </>
  )
}
