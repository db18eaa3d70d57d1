import { eraseDeviceData } from '@/services/eraseDeviceData';
import type { AccountService } from '@/services/sync/accountService';
import { useServices } from '@/store/ServicesContext';
import type { PendingSignIn } from '@/types/sync';

type SignIn = Pick<
  AccountService,
  'requestCode' | 'verifyCode' | 'completeSignIn'
> & { eraseAndSignIn: (signIn: PendingSignIn) => Promise<void> };

export const useSignIn = (): SignIn => {
  const services = useServices();
  const { requestCode, verifyCode, completeSignIn } = services.account;

  return {
    requestCode,
    verifyCode,
    completeSignIn,
    eraseAndSignIn: async signIn => {
      await eraseDeviceData(services);
      await completeSignIn(signIn);
    },
  };
};
