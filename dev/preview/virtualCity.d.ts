declare module 'virtual:city' {
  const cityFiles: import('../city/city').CityFiles | null;
  export default cityFiles;
}
