/** The Google Maps zoom level that shows the streets around a place. */
export const PLACE_ZOOM = 14;

export const WORLD_VIEW = { center: { lat: 25, lng: 20 }, zoom: 2 };
