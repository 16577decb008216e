import {
  deleteMaterialList,
  DONE,
  freshSelection,
  getIdeaMaterials,
  getIdeaMaterialsFile,
  getIdeaSheet,
  getMaterialList,
  getMaterialListFile,
  listIdeasUsingProduct,
  listMaterialChoices,
  listMaterialLists,
  needsMetBy,
  saveMaterialList,
} from '@saoek/domain'
import type { Router } from 'express'
import { refuseProduct } from '../i18n/catalogue'
import type { Backend } from '../lib/backend'
import { materialsCsv, materialsPdf } from '../lib/catalogue/materialFiles'
import { attachment, type RawReply } from '../lib/replies'
import { serve, type Call } from '../lib/serve'
import {
  findIdeasNeeding,
  findMaterialList,
  pageOfMaterialLists,
  putMaterialList,
  removeMaterialList,
  type UnpricedSheet,
} from '../models/materialLists'
import { findChoicesForNeed } from '../models/productNeeds'
import { requireIdea } from '../services/ideas'
import { priceSheet, withOffers } from '../services/materials'
import { requireProduct } from '../services/productDetails'

type SheetCall = Pick<Call<typeof getIdeaSheet>, 'account' | 'params' | 'language'>

function missingList(): never {
  throw refuseProduct(404, 'material_list_not_found')
}

export function materialRoutes(router: Router, { db }: Backend): void {
  async function ideaSheet(call: SheetCall): Promise<UnpricedSheet> {
    const { summary, model } = await requireIdea(db, call)
    return {
      ideaId: summary.id,
      name: summary.title,
      model,
      selection: freshSelection(),
      ordered: {},
    }
  }

  async function savedSheet({ account, params }: SheetCall): Promise<UnpricedSheet> {
    return (await findMaterialList(db, account.id, params.id)) ?? missingList()
  }

  async function fileOf(
    sheet: UnpricedSheet,
    { query, language }: Pick<Call<typeof getMaterialListFile>, 'query' | 'language'>,
  ): Promise<RawReply> {
    const asked = query.selection ?? sheet.selection
    const kept = asked.tier === sheet.selection.tier ? sheet.selection.kept : {}
    const list = await priceSheet(
      db,
      { ...sheet, selection: { ...asked, kept: { ...kept, ...asked.kept } } },
      language,
    )
    return attachment(
      `${sheet.name}.${query.format}`,
      query.format === 'pdf' ? await materialsPdf(list) : materialsCsv(list),
    )
  }

  serve(router, getIdeaMaterials, async (call) => {
    const sheet = { ...(await ideaSheet(call)), selection: freshSelection(call.query.tier) }
    const { tier, lines, totalTHB, tierTotals } = await priceSheet(db, sheet, call.language)
    return { tier, lines, totalTHB, tierTotals }
  })

  serve(router, getIdeaSheet, async (call) =>
    withOffers(db, await ideaSheet(call), call.query.also, call.language),
  )

  serve(router, getIdeaMaterialsFile, async (call) => fileOf(await ideaSheet(call), call))

  serve(router, listMaterialChoices, async ({ params, language }) => ({
    items: await findChoicesForNeed(db, params.need, language),
  }))

  serve(router, listIdeasUsingProduct, async ({ params, language }) => {
    const product = await requireProduct(db, params.id, language)
    return {
      items: await findIdeasNeeding(
        db,
        needsMetBy(product),
        product.family ?? product.id,
        language,
      ),
    }
  })

  serve(router, listMaterialLists, ({ account, query, language }) =>
    pageOfMaterialLists(db, account.id, query, language),
  )

  serve(router, getMaterialList, async (call) =>
    withOffers(db, await savedSheet(call), call.query.also, call.language),
  )

  serve(router, getMaterialListFile, async (call) => fileOf(await savedSheet(call), call))

  serve(router, saveMaterialList, async ({ account, params, body }) =>
    (await putMaterialList(db, account.id, params.id, body)) ? DONE : missingList(),
  )

  serve(router, deleteMaterialList, async ({ account, params }) =>
    (await removeMaterialList(db, account.id, params.id)) ? DONE : missingList(),
  )
}
