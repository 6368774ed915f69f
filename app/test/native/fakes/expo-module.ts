/** Builds an Expo native module, which is also an event emitter. */
export function createExpoModule(name: string, members: object) {
  return Object.assign(new globalThis.expo.NativeModule(), { __expo_module_name__: name }, members);
}
