// Metro resolves an imported asset to its module id.
declare module '@assets/*' {
  const moduleId: number;
  export default moduleId;
}
