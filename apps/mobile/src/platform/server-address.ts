import { serverAddress } from '@ttt/core/accounts/server-address';
import { secureValue } from './credentials';

const builtIn = process.env.EXPO_PUBLIC_SERVER_URL;

/** The server that this build always uses. Without one, the user is asked. */
export const fixedServerUrl = builtIn ? serverAddress.parse(builtIn) : undefined;

export const chosenServerUrl = secureValue('server');
