import './src/lib/configureZod'
import { registerRootComponent } from 'expo'
import { App } from './src/App'

registerRootComponent(App)
