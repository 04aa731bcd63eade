const SyncBanner = () => null;

export default SyncBanner;
