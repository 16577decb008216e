import { cartLineFault, type CartLine } from '@saoek/domain'
import { wordsNow } from '../../i18n'
import { editCartLines } from '../../lib/cartSync'
import { toast } from '../../lib/feedback'

/** The nearest thing to a line that can be ordered: fewer, saved for later, or gone. */
export function mendLine(line: CartLine): CartLine {
  const fault = cartLineFault(line)
  if (fault === 'unavailable') return { ...line, qty: 0 }
  return fault === 'sold_out'
    ? { ...line, savedForLater: true }
    : { ...line, qty: Math.min(line.qty, line.stock) }
}

export function editWithUndo(
  before: CartLine[],
  change: (line: CartLine) => CartLine,
  message: string,
): void {
  editCartLines(...before.map(change))
  // A product that is no longer sold cannot go back in.
  const restorable = before.filter((line) => line.active)
  const undo = { label: wordsNow('common').undo, onPress: () => editCartLines(...restorable) }
  toast.note(message, restorable.length > 0 ? undo : undefined)
}
