import { Router, type ErrorRequestHandler } from 'express';
import { listProgramMediaIds } from '@/domain/program';
import type { FakeDevice } from '../fakeDevice';
import { findProgram } from '../firmware/lookup';
import { sendMediaFile } from '../http/mediaFile';
import { controlCommandSchema, FAULT_SWITCHES, type ControlCommand, type DeviceSnapshot } from './controlProtocol';
import { SWITCH_BEHAVIORS } from './faultSwitches';

const RESTART_DURATION_MS = 3000;

function createSnapshot(device: FakeDevice, devices: FakeDevice[]): DeviceSnapshot {
  const { info, address, lanCode, hotspotCode, firmware } = device;
  const status = device.getStatus();
  const { source } = status.playback;
  const program = 'programId' in source ? findProgram(firmware.state, source.programId)?.program : undefined;
  const layers = (source.kind === 'preview' ? source.program : program)?.layers ?? [];
  const mediaIds = new Set(source.kind === 'media' ? source.request.mediaIds : listProgramMediaIds({ layers }));
  return {
    info,
    address,
    status,
    lanCode,
    hotspotCode,
    isRestarting: firmware.isRestarting(),
    program: program ?? null,
    media: device.listMedia().filter(({ id }) => mediaIds.has(id)),
    activeFaults: FAULT_SWITCHES.filter((fault) => SWITCH_BEHAVIORS[fault].isOn(device)),
    devices: devices.map(({ info: { id, name } }) => ({ id, name })),
  };
}

function applyCommand(device: FakeDevice, command: ControlCommand): void {
  switch (command.type) {
    case 'setFault':
      return SWITCH_BEHAVIORS[command.fault][command.isOn ? 'turnOn' : 'turnOff'](device);
    case 'setClock':
      return device.setClock(command.epochMs, command.timeZone);
    case 'restart':
      return device.restart(RESTART_DURATION_MS);
    case 'factoryReset':
      return device.factoryReset();
  }
}

const sendErrorText: ErrorRequestHandler = (error: Error, _request, response, _next) =>
  response.status(400).type('text').send(error.message);

/** The page is the device's own screen, so these routes need no token and ignore its network faults. */
export function createDevicePageRoutes(devices: FakeDevice[]): Router {
  const getDevice = (deviceId: string): FakeDevice => {
    const device = devices.find(({ info }) => info.id === deviceId);
    if (device) return device;
    throw new Error(`deviceId ${deviceId} is not one of ${devices.map(({ info }) => info.id).join(', ')}`);
  };

  return Router()
    .get('/devices/:id', ({ params }, response) => response.json(createSnapshot(getDevice(params.id), devices)))
    .get('/devices/:id/media/:mediaId/:variant', ({ params }, response) =>
      sendMediaFile(getDevice(params.id).firmware, params.mediaId, params.variant, response),
    )
    .post('/devices/:id/commands', ({ params, body }, response) => {
      applyCommand(getDevice(params.id), controlCommandSchema.parse(body));
      response.sendStatus(204);
    })
    .use(sendErrorText);
}
