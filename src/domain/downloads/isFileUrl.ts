import { parseWebUrl } from 'src/domain/address/parseUrl';

const FILE_EXTENSIONS = new Set(
  [
    'pdf epub mobi txt rtf csv tsv json ics vcf gpx pkpass',
    'doc docx xls xlsx ppt pptx odt ods odp pages numbers key',
    'zip gz tgz bz2 xz zst tar 7z rar dmg iso pkg apk ipa exe msi deb rpm bin torrent',
    'png jpg jpeg gif webp avif heic svg bmp tif tiff psd',
    'mp3 m4a m4b aac wav flac ogg opus mp4 m4v mov webm mkv avi',
    'ttf otf woff woff2 usdz stl',
  ].flatMap(extensions => extensions.split(' ')),
);

/** Judges by the extension in the path only, never by the host, the query or the fragment. */
export function isFileUrl(url: string): boolean {
  const extension = /\.(\w+)$/.exec(parseWebUrl(url)?.pathname ?? '')?.[1];
  return extension !== undefined && FILE_EXTENSIONS.has(extension.toLowerCase());
}
