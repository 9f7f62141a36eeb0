// Metro turns an imported picture into a handle that Image accepts.
declare module "*.png" {
  const source: number;
  export default source;
}
