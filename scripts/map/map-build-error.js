/** A fault in the input of map:build, reported without a stack trace. */
export class MapBuildError extends Error {}
