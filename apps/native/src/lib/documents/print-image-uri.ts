// The print web view cannot read `file://` URLs, so the image is inlined.
export { getImageDataUri as getPrintImageUri } from "@/lib/images/image-cache";
