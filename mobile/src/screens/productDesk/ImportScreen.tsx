import { groupDigits, type ImportReport } from '@saoek/domain'
import type { ReactNode } from 'react'
import { messageOf } from '../../api/failure'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { Notice } from '../../components/Notice'
import { Page } from '../../components/Page'
import { RowsSkeleton } from '../../components/Skeleton'
import { useImport, useImportPreview } from '../../hooks/productDesk'
import { useWords } from '../../i18n'
import { useOnline } from '../../lib/connection'
import { toast } from '../../lib/feedback'
import { pickDocuments } from '../../lib/pickFiles'
import { useStack } from '../../navigation/hooks'
import { ImportPreview } from './ImportPreview'

export function ImportScreen(): ReactNode {
  const words = useWords('productDesk').import
  const stack = useStack()
  const online = useOnline()
  const { data: report, variables: file, error, isPending, mutate: preview } = useImportPreview()
  const apply = useImport()
  const changeCount = report && !report.errorCount ? report.created + report.updated : 0

  async function choose(): Promise<void> {
    const [picked] = await pickDocuments()
    if (picked) preview(picked)
  }

  function finish({ created, updated }: ImportReport): void {
    toast.done(words.done(groupDigits(created + updated)))
    stack.goBack()
  }

  const footer = (
    <>
      {file && changeCount > 0 && (
        <Button
          label={words.apply(groupDigits(changeCount))}
          busy={apply.isPending}
          disabled={!online}
          onPress={() => apply.mutate(file, { onSuccess: finish })}
        />
      )}
      <Button
        variant={changeCount ? 'outlined' : 'filled'}
        label={file ? words.another : words.choose}
        busy={isPending}
        disabled={!online || apply.isPending}
        onPress={choose}
      />
    </>
  )
  return (
    <Page
      title={words.title}
      caption={file?.name ?? words.caption}
      captionIcon="document-text-outline"
      footer={footer}
    >
      {!file && <Notice icon="cloud-upload-outline" title={words.howTitle} body={words.how} />}
      {isPending && <RowsSkeleton />}
      {error && <Banner tone="red" message={messageOf(error)} />}
      {report && <ImportPreview report={report} />}
    </Page>
  )
}
