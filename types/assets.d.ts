declare module "*.gz" {
  /** An id on a phone, and an address in a browser. */
  const asset: number | string;
  export default asset;
}
