export const readTabValue = (key: string) => sessionStorage.getItem(key);
export const writeTabValue = (key: string, value: string) => sessionStorage.setItem(key, value);
