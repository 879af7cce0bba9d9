export class NewerDatabaseError extends Error {
  constructor() {
    super('the database has a migration that this app version does not contain');
  }
}

export class DatabaseInUseError extends Error {
  constructor() {
    super('another app instance holds the database lock');
  }
}
