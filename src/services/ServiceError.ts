export type ServiceErrorKind =
  | 'offline'
  | 'timeout'
  | 'refused'
  | 'malformed'
  | 'notConfigured'
  | 'cancelled';

/** The one failure type of the network and store interfaces. */
export class ServiceError extends Error {
  readonly kind: ServiceErrorKind;

  constructor(kind: ServiceErrorKind, message: string) {
    super(message);
    this.name = 'ServiceError';
    this.kind = kind;
  }
}

/** Returns the kind of a ServiceError, and 'refused' for any other value. */
export function getServiceErrorKind(error: unknown): ServiceErrorKind {
  return error instanceof ServiceError ? error.kind : 'refused';
}
