declare module 'virtual:city' {
  const city: import('../city/city').City | null;
  export default city;
}
