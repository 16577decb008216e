import type { ProductKind } from '@saoek/domain'
import { MaterialListsScreen } from '../../screens/materials/MaterialListsScreen'
import { IdeaMaterialsScreen, MaterialListScreen } from '../../screens/materials/MaterialsScreen'
import { SwapScreen } from '../../screens/materials/SwapScreen'
import { CatalogueScreen } from '../../screens/productDesk/CatalogueScreen'
import { ImportScreen } from '../../screens/productDesk/ImportScreen'
import { ProductEditorScreen } from '../../screens/productDesk/ProductEditorScreen'
import { CompareScreen } from '../../screens/shop/CompareScreen'
import { ProductScreen } from '../../screens/shop/ProductScreen'
import { SearchScreen } from '../../screens/shop/SearchScreen'
import { ProductsScreen } from '../../screens/shop/ShopScreen'
import type { ScreenTable } from '../screenTable'

export { ShopScreen } from '../../screens/shop/ShopScreen'

export type ShopParams = {
  Products: { q?: string; kind?: ProductKind; category?: string } | undefined
  ProductSearch: { q?: string } | undefined
  Product: { id: string }
  Compare: undefined
  IdeaMaterials: { id: string }
  MaterialLists: undefined
  MaterialList: { id: string }
  MaterialSwap: { kind: 'idea' | 'list'; id: string; line: string }
  OpsCatalogue: undefined
  OpsProduct: { id?: string } | undefined
  OpsImport: undefined
}

export const shopScreens: ScreenTable<ShopParams> = {
  Products: { component: ProductsScreen, path: 'products' },
  ProductSearch: { component: SearchScreen, path: 'search' },
  Product: { component: ProductScreen, path: 'products/:id' },
  Compare: { component: CompareScreen, path: 'compare' },
  IdeaMaterials: { component: IdeaMaterialsScreen, path: 'ideas/:id/materials' },
  MaterialLists: { component: MaterialListsScreen, path: 'material-lists' },
  MaterialList: { component: MaterialListScreen, path: 'material-lists/:id' },
  MaterialSwap: { component: SwapScreen, path: 'swap/:kind/:id' },
  OpsCatalogue: { component: CatalogueScreen, path: 'workbench/catalogue', roles: ['ops'] },
  OpsProduct: {
    component: ProductEditorScreen,
    path: 'workbench/catalogue/product',
    roles: ['ops'],
  },
  OpsImport: { component: ImportScreen, path: 'workbench/catalogue/import', roles: ['ops'] },
}
