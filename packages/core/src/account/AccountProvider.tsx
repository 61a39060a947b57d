import { QueryClientProvider } from "@tanstack/react-query";
import { createContext, type ReactElement, type ReactNode, use, useEffect } from "react";

import type { Account, DeviceData } from "./account";

const AccountContext = createContext<Account | null>(null);

type Props = { account: Account; children: ReactNode };

export function AccountProvider({ account, children }: Props): ReactElement {
  const { network, queryClient } = account;

  useEffect(
    () =>
      network.subscribe((isOnline) => {
        if (isOnline) void queryClient.invalidateQueries();
      }),
    [network, queryClient],
  );

  return (
    <AccountContext value={account}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error("useAccount requires an AccountProvider ancestor.");
  return account;
}

/** Includes `data` in the sign-out warning and clean-up while the caller is mounted. */
export function useDeviceData(data: DeviceData): void {
  const { deviceData } = useAccount();
  useEffect(() => {
    deviceData.add(data);
    return () => void deviceData.delete(data);
  }, [deviceData, data]);
}
