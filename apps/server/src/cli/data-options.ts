import { dataHome } from '@ttt/launcher/folders';

/** The flags that choose the data folder, for every command. */
export interface DataOptions {
  data?: string;
  demo?: true;
}

export const dataDirOf = ({ data, demo }: DataOptions) =>
  data ?? (demo ? `${dataHome()}-demo` : undefined);
