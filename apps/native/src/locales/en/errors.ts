export default {
  "unreachable": "Can’t reach the server. Check your connection.",
  "server": "The server had a problem. Try again shortly.",
  "unknown": "Something went wrong. Try again.",
  "invalid": "The server didn’t accept this value.",
  "sessionExpired": "Session expired. Sign in again to sync.",
  "notPermitted": "This change is not permitted.",
  "notFound": "This item no longer exists.",
  "projectNotFound": "You no longer have access to this project.",
  "tooLarge": "This is too large to send.",
  "tooManyRequests": "Too many attempts. Try again later.",
  "shotLimitReached": "A project holds up to 5,000 shots.",
  "sceneLimitReached": "A project holds up to 500 scenes.",
  "imageLimitReached": "A shot holds up to 6 images.",
  "imageTooLarge": "Images can be up to 15 MB and 50 megapixels.",
  "invalidImage": "This image couldn’t be read.",
  "localWriteFailed": "Not saved. Free up storage and try again.",
  "cacheWriteFailed": "Couldn’t save an offline copy. Free up storage."
};
