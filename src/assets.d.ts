declare module '*.md' {
  const markdown: string;
  export default markdown;
}

declare module '*.ttf' {
  const asset: number;
  export default asset;
}
