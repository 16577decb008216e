import {
  exportProducts,
  formatPrice,
  groupDigits,
  inLanguage,
  unitLabel,
  type DESK_VIEWS,
  type StockedProduct,
} from '@saoek/domain'
import { useState, type ReactElement, type ReactNode } from 'react'
import { addressOf } from '../../api/client'
import { Button } from '../../components/Button'
import { Row } from '../../components/Layout'
import { ListPage } from '../../components/ListPage'
import { Notice } from '../../components/Notice'
import { RecordCard } from '../../components/RecordCard'
import { RecordsSkeleton } from '../../components/RecordsSkeleton'
import { RoundButton } from '../../components/RoundButton'
import { SearchBox } from '../../components/SearchBox'
import { Segments } from '../../components/Segments'
import { useStockedProducts } from '../../hooks/productDesk'
import { useDownload } from '../../hooks/useDownload'
import { useSettled } from '../../hooks/useSettled'
import { useLanguage, useWords } from '../../i18n'
import { useStack } from '../../navigation/hooks'
import { Thumb } from '../shop/Thumb'

function StockedCard({ product }: { product: StockedProduct }): ReactNode {
  const words = useWords('productDesk')
  const language = useLanguage()
  const stack = useStack()
  const { id, sku, kind, stock, held, active } = product
  const isSoldOut = kind === 'material' && stock <= held
  return (
    <RecordCard
      leading={<Thumb of={product} />}
      title={inLanguage({ en: product.nameEn, th: product.nameTh }, language)}
      lines={[
        `${sku} · ${formatPrice(product.priceTHB)} / ${unitLabel(product.unit, language)}`,
        kind === 'material' && words.onHand(groupDigits(stock)),
        held > 0 && words.held(groupDigits(held)),
      ]}
      tag={
        !active
          ? { label: words.views.hidden, tone: 'grey' }
          : isSoldOut
            ? { label: words.views.sold_out, tone: 'red' }
            : undefined
      }
      onPress={() => stack.navigate('OpsProduct', { id })}
    />
  )
}

const drawCard = (product: StockedProduct): ReactElement => <StockedCard product={product} />

export function CatalogueScreen(): ReactNode {
  const words = useWords('productDesk')
  const { tools } = useWords('workbench')
  const { count } = useWords('shop')
  const stack = useStack()
  const download = useDownload()
  const [text, setText] = useState('')
  const [view, setView] = useState<(typeof DESK_VIEWS)[number]>('all')
  const q = useSettled(text)
  const query = useStockedProducts({ q, view })
  const total = query.data?.pages[0].total
  return (
    <ListPage
      title={words.title}
      caption={total ? count(groupDigits(total)) : tools.OpsCatalogue.hint}
      captionIcon="cube-outline"
      actions={
        <RoundButton
          variant="filled"
          icon="add"
          label={words.add}
          onPress={() => stack.navigate('OpsProduct')}
        />
      }
      query={query}
      resetKey={q + view}
      skeleton={<RecordsSkeleton square={52} />}
      renderItem={drawCard}
      pinned={<SearchBox label={words.search} value={text} onChangeText={setText} />}
      header={
        <>
          <Row>
            <Button
              small
              grow
              variant="outlined"
              icon="cloud-upload-outline"
              label={words.import.title}
              onPress={() => stack.navigate('OpsImport')}
            />
            <Button
              small
              grow
              variant="outlined"
              icon="download-outline"
              label={words.export}
              busy={download.isPending}
              onPress={() =>
                download.mutate({ address: addressOf(exportProducts), name: 'saoek-products.csv' })
              }
            />
          </Row>
          <Segments options={words.views} value={view} onChange={setView} />
        </>
      }
      empty={<Notice icon="cube-outline" title={words.emptyTitle} body={words.emptyBody} />}
    />
  )
}
