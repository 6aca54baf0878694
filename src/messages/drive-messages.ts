export const UNMOUNTABLE_DRIVE_TITLE = 'Android has not opened the USB drive';

export const UNMOUNTABLE_DRIVE_MESSAGE =
  'Never format a drive that holds a vault, even if Android offers to fix it: that erases the vault. If this lasts, the drive may be damaged, or not FAT32 or exFAT. Check it on a computer.';

export const REFUSED_DIRECTORY_MESSAGE =
  'Android does not let you choose Download or the phone’s top folder. Folders inside them work.';
