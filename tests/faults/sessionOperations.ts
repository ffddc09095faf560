import { getFixturePath } from '../support/mediaFiles';
import type { Target } from './world';

export const VIDEO_PATH = getFixturePath('h264.mp4');

/** Taps the device's row, whose address may be out of date, or types the address of a device that has no row. */
export async function connectToDevice({ device, phone, network }: Target) {
  const { session, connect } = phone.stores;
  session.getState().disconnect();
  const recentDevice = connect.recentDevices.getState().devices.find(({ id }) => id === device.info.id);
  await (recentDevice ? connect.connectToDevice(recentDevice) : connect.connectToAddress(network.getAddress(device)));

  const { passwordPrompt, submitPassword } = connect.signIn.getState();
  if (passwordPrompt?.device.id === device.info.id) await submitPassword(device.firmware.profile.password!);
}

export const sessionOperations = {
  uploadVideo: ({ phone, workspace, model }: Target) => {
    phone.services.upload.picker.selectFiles([{ path: VIDEO_PATH, name: `${model.createValue('video')}.mp4` }]);
    return workspace.uploads.getState().pickFiles();
  },

  playProgram: async ({ phone, workspace, pickItem }: Target) => {
    const program = pickItem(workspace.programs.getState().programs);
    const { sendCommand } = phone.getConnection()!.status.getState();
    if (program) await sendCommand((client) => client.playProgram(program.id, false));
  },
};
