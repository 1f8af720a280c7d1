/** Android's applicationId and the iOS bundle identifier. */
export const APPLICATION_ID = 'com.tukicards.app';

/** The one non-consumable product, in both stores. */
export const FULL_VERSION_PRODUCT_ID = 'com.tukicards.app.full_version';

/** Android's `data_extraction_rules.xml` excludes this directory from backup and transfer. */
export const RECORDINGS_DIRECTORY_NAME = 'recordings';
