export type RoutingErrorKind = 'noRoute' | 'tooFar' | 'alreadyHere';

/** A trip that has no answer, so repeating the request cannot help. */
export class RoutingError extends Error {
  readonly kind: RoutingErrorKind;

  constructor(kind: RoutingErrorKind, message: string) {
    super(message);
    this.name = 'RoutingError';
    this.kind = kind;
  }
}
