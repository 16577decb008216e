import { strToU8, zipSync } from 'fflate'
import iconv from 'iconv-lite'
import { describe, expect, test } from 'vitest'
import { shopForTests } from '../../test/catalogue'
import { buyGoods, orderGoods, setStatus } from '../../test/shop'

const shop = shopForTests()
const NEW = 'sku,category,name_en,unit,price,stock'

function workbook(rows: (string | number)[][]) {
  const cell = (value, column, row) =>
    `<c r="${'ABCDEF'[column]}${row}"${typeof value === 'number' ? `><v>${value}</v>` : ` t="inlineStr"><is><t>${value}</t></is>`}</c>`
  const main = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"'
  const related = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships'
  const data = rows.map(
    (cells, at) =>
      `<row r="${at + 1}">${cells.map((value, column) => cell(value, column, at + 1)).join('')}</row>`,
  )
  return zipSync({
    'xl/workbook.xml': strToU8(
      `<workbook ${main} xmlns:r="${related}"><sheets><sheet name="Prices" sheetId="1" r:id="rId1"/></sheets></workbook>`,
    ),
    'xl/_rels/workbook.xml.rels': strToU8(
      `<Relationships><Relationship Id="rId1" Type="${related}/worksheet" Target="worksheets/sheet1.xml"/></Relationships>`,
    ),
    'xl/worksheets/sheet1.xml': strToU8(
      `<worksheet ${main}><sheetData>${data.join('')}</sheetData></worksheet>`,
    ),
  })
}

describe('a price list as staff save it', () => {
  const plain = (sku) => `sku,category,name_th,unit,price\n${sku},cement,ปูนฉาบละเอียด,bag,1250`

  test.each(
    Object.entries({
      bom: (sku) => `\uFEFF${plain(sku)}`,
      windows: (sku) => iconv.encode(plain(sku).replace('\n', '\r\n'), 'cp874'),
      unicode: (sku) => iconv.encode(plain(sku).replaceAll(',', '\t'), 'utf16le', { addBOM: true }),
      semicolons: (sku) => `sep=;\n${plain(sku).replaceAll(',', ';')},00`,
      title: (sku) => `ราคาเดือนมกราคม, 2570\n\n${plain(sku)}\n,,,,\n\n`,
      capitals: (sku) =>
        `SKU,Category, Name TH ,UNIT,Price (THB)\n${sku},Cement,ปูนฉาบละเอียด,Bags,"฿1,250.00"`,
      thai: (sku) => `รหัสสินค้า,หมวดหมู่,ชื่อสินค้า,หน่วย,ราคา\n${sku},ปูน,ปูนฉาบละเอียด,ถุง,๑๒๕๐`,
      '00123': plain,
      xlsx: (sku) =>
        workbook([
          ['Prices'],
          ...plain(sku)
            .split('\n')
            .map((line) => line.split(',')),
        ]),
    }),
  )('%s', async (sku, write) => {
    await shop.load(write(sku))
    expect(await shop.stocked(sku)).toMatchObject({
      category: 'cement',
      nameTh: 'ปูนฉาบละเอียด',
      unit: 'bag',
      priceTHB: '1250.00',
    })
  })
})

describe('an import', () => {
  test('matches a SKU whatever its case or outer spaces', async () => {
    await shop.load(`${NEW}\nCEM-01,cement,Cement,bag,100,1`)
    for (const [sku, price] of [
      ['CEM-01 ', '101.00'],
      ['cem-01', '102.00'],
    ]) {
      expect(await shop.load(`sku,price\n${sku},${price}`)).toMatchObject({
        created: 0,
        updated: 1,
      })
      expect((await shop.stocked('CEM-01')).priceTHB).toBe(price)
    }
  })

  test('takes 0 as 0 and a blank as no change, after a preview that changes nothing', async () => {
    await shop.load(`${NEW}\nSA,cement,A,bag,1,9\nSB,cement,B,bag,1,9`)
    const { body } = await shop.send('sku,stock\nSA,0\nSB,', '?preview=true')
    expect(body).toMatchObject({
      applied: false,
      unchanged: 1,
      changes: [{ row: 2, sku: 'SA', fields: [{ column: 'stock', from: '9', to: '0' }] }],
    })
    expect((await shop.stocked('SA')).stock).toBe(9)
    await shop.load('sku,stock\nSA,0\nSB,')
    expect([(await shop.stocked('SA')).stock, (await shop.stocked('SB')).stock]).toEqual([0, 9])
  })

  test('reads a decimal comma, and a price that a spreadsheet computed', async () => {
    await shop.load(`${NEW}\nPR,cement,A,bag,"12,50",1`)
    expect((await shop.stocked('PR')).priceTHB).toBe('12.50')
    await shop.load(
      workbook([
        ['sku', 'price'],
        ['PR', 115 * 1.1],
      ]),
    )
    expect((await shop.stocked('PR')).priceTHB).toBe('126.50')
  })

  test('tidies known specifications and keeps the rest', async () => {
    await shop.load(
      `${NEW},spec:Slip,spec:size_cm,spec:colour,spec:Coverage M2,spec:constructor\nSP,tiles,A,box,1,1,r10,๖๐ × ๖๐ cm,เทา,1.440 m²,x`,
    )
    await shop.load('sku,spec:pei\nSP,4')
    expect((await shop.stocked('SP')).specs).toEqual({
      slip: 'R10',
      size_cm: '60x60',
      colour: 'grey',
      coverage_m2: '1.44',
      constructor: 'x',
      pei: '4',
    })
  })

  test.each([
    ['BAD,cement,B,bag,1.250,1', 'price'],
    ['BAD,cement,B,bag,0,1', 'price'],
    ['BAD,cement,B,bag,1,1.000', 'stock'],
    ['BAD,cement,B,bag,1,-1', 'stock'],
    ['BAD,cement,B,bag,1,250,1', 'sku'],
    ['BAD,cement,,bag,1,1', 'name_th'],
    ['BAD,cement,B\0,bag,1,1', 'name_en'],
    ['BAD,,B,bag,1,1', 'category'],
    ['good ,cement,B,bag,1,1', 'sku'],
    [',cement,B,bag,1,1', 'sku'],
    ['8.85E+12,cement,B,bag,1,1', 'sku'],
  ])('names row 3 of %j and applies nothing', async (row, column) => {
    const { status, body } = await shop.send(`${NEW}\nGOOD,cement,A,bag,1,1\n${row}`)
    expect([status, body.errors]).toMatchObject([422, [{ row: 3, column }]])
    expect(body.message).toContain('Row 3')
    expect(await shop.stocked('GOOD')).toBeUndefined()
  })

  test('refuses a SKU that has lost its zeros, and a 3,785 that may be a fraction', async () => {
    await shop.load(`${NEW}\n00777,cement,A,bag,1,1`)
    expect((await shop.send(`${NEW}\n777,cement,A,bag,1,1`)).body.errors).toMatchObject([
      { column: 'sku' },
    ])
    expect(
      (await shop.send('sku;price;spec:volume_l\n00777;12,50;3,785')).body.errors,
    ).toMatchObject([{ column: 'spec:volume_l' }])
  })

  test.each([
    ['import_no_header', 'name,price\nA,1'],
    ['import_empty', 'sku,price\n'],
    ['import_open_quote', 'sku,price\n"A,1\nB,2'],
    ['import_invalid', 'sku,price,ราคา\nA,1,2'],
    ['import_unreadable', 'PK\x03\x04cut short'],
    ['import_too_long', `sku,price\n${'A,1\n'.repeat(50_001)}`],
  ])('answers %s', async (code, content) => {
    expect((await shop.send(content)).body.code).toBe(code)
  })

  test('sent twice at once makes one product', async () => {
    const reports = await Promise.all([1, 2].map(() => shop.load(`${NEW}\nTWICE,cement,A,bag,1,1`)))
    expect(reports.map(({ created }) => created).sort()).toEqual([0, 1])
  })
})

describe('the editor', () => {
  const fields = {
    kind: 'material',
    category: 'tools',
    nameEn: 'Hammer',
    unit: 'piece',
    priceTHB: '100.00',
    stock: 10,
  }
  const create = (more) => shop.ops.post('/ops/products', { ...fields, ...more })

  test('text that looks like a formula stays text in the export, and comes back exactly', async () => {
    await create({
      sku: '+F1',
      nameEn: '=SUM(A1)',
      nameTh: 'ท่อ 1/2" ; ยาว',
      specs: { Range: '-10 ถึง 60 °C', Note: "'=A1", Lines: 'one\ntwo' },
    })
    const { body: file } = await shop.ops.get('/ops/products/export')
    expect(String(file)).toMatch(
      /^\uFEFFsku,kind,category,name_en,name_th,brand,family,unit,price,stock,weight_kg,active,spec:/,
    )
    expect(String(file)).toContain("'+F1,material,tools,'=SUM(A1),")
    expect((await shop.send(file, '?preview=true')).body).toMatchObject({ changes: [], errors: [] })
  })

  test('a new name leaves alone the stock that was sold meanwhile', async () => {
    const { id } = (await create({ sku: 'SOLD' })).body
    await setStatus(shop.ops, await buyGoods(shop.buyer, { [id]: 3 }), 'shipped')
    expect((await shop.ops.patch(`/ops/products/${id}`, { nameEn: 'Mallet' })).body).toMatchObject({
      nameEn: 'Mallet',
      stock: 7,
    })
    expect(await shop.skus({ q: 'mallet' })).toEqual(['SOLD'])
  })

  test('with less on hand than orders hold, buyers see 0 and ops sees the hold', async () => {
    const { id } = (await create({ sku: 'HELD', stock: 4 })).body
    await orderGoods(shop.buyer, { [id]: 4 })
    expect((await shop.ops.patch(`/ops/products/${id}`, { stock: 2 })).body).toMatchObject({
      stock: 2,
      held: 4,
    })
    expect((await shop.buyer.get(`/products/${id}`)).body.stock).toBe(0)
  })

  test.each([
    [{ sku: ' taken' }, 'sku'],
    [{ nameEn: ' ' }, 'nameTh'],
    [{ priceTHB: '-1' }, 'priceTHB'],
    [{ stock: 0.5 }, 'stock'],
    [{ specs: { coverage_m2: 'lots' } }, 'specs.coverage_m2'],
  ])('refuses %j at its field', async (change, field) => {
    await create({ sku: 'TAKEN' })
    const { status, body } = await create({ sku: 'REFUSED', ...change })
    expect([status, Object.keys(body.fields)]).toEqual([422, [field]])
  })
})
