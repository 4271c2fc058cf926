import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /**
   * Resolves to the APNs device token in hexadecimal on iOS, and to the Web Push subscription as
   * JSON on Android. Only Android uses `vapidPublicKey`, and rejects if it is null.
   */
  requestToken(vapidPublicKey: string | null): Promise<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PushRegistration');
