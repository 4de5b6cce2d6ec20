import type { LaunchedApp } from '../launchStores';

export async function exportText({ phone, stores }: LaunchedApp) {
  await stores.data.exportHistory();
  return phone.sharing.sharedFiles[phone.sharing.sharedFiles.length - 1].content;
}

export async function importText({ phone, stores }: LaunchedApp, text: string) {
  phone.sharing.setPickedText(text);
  await stores.data.importHistory();
  return stores.data.state.importResult;
}
