import { receiveFile } from '../api/transfer'
import { useChange, type Change } from './useChange'

export interface Download {
  address: string
  name: string
}

export function useDownload(): Change<Download, void> {
  return useChange(({ address, name }: Download) => receiveFile(address, name))
}
