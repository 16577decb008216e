'use no memo'
import type { ReactNode } from 'react'
import { useFormState, type FieldValues } from 'react-hook-form'
import { useLeaveGuard } from '../hooks/forms'
import { useStack } from '../navigation/hooks'
import { Page } from './Page'
import type { FrameProps } from './PageFrame'
import { SubmitButton, type Submission } from './SubmitButton'

interface FormPageProps<Result> extends FrameProps {
  /** A function is given how to leave without the question, as after deleting the record. */
  children: ReactNode | ((leave: (result: Result) => void) => ReactNode)
  /** Where to go after a success. Back, unless given. */
  onDone?: (result: Result) => void
  /** A form that keeps its own draft can be left without a question. */
  keepsDraft?: boolean
}

/** A screen that is one form, with its button pinned below. `footer` stands above that button. */
export function FormPage<Input extends FieldValues, Output, Result>(
  props: FormPageProps<Result> & Submission<Input, Output, Result>,
): ReactNode {
  const stack = useStack()
  const { isDirty } = useFormState({ control: props.form.control })
  const release = useLeaveGuard(isDirty && !props.keepsDraft)

  function leave(result: Result): void {
    release()
    if (props.onDone) props.onDone(result)
    else stack.goBack()
  }

  return (
    <Page
      {...props}
      footer={
        <>
          {props.footer}
          <SubmitButton {...props} onDone={leave} />
        </>
      }
    >
      {typeof props.children === 'function' ? props.children(leave) : props.children}
    </Page>
  )
}
