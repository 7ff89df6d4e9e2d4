/** Two whole apps, each with its own disk and network, that share one fake cloud. */
import { createFakeCloudStorage } from '../../../dev/fakeCloudStorage';
import { createTestServices } from '../services/createTestServices';
import { renderApps } from './renderApp';
import { setRemoteDrawing } from '../sync/syncDevices';

/** `drawings` are in the cloud at launch. Each app is its queries, plus its `services`. */
export async function renderSyncedApps(drawings = []) {
  const cloudStorage = createFakeCloudStorage();
  drawings.forEach((drawing) => setRemoteDrawing(cloudStorage, drawing));
  const servicesList = [createTestServices({ cloudStorage }), createTestServices({ cloudStorage })];
  const apps = await renderApps(servicesList);
  const [phone, tablet] = apps.map((app, index) => ({ ...app, services: servicesList[index] }));
  return { cloudStorage, phone, tablet };
}
