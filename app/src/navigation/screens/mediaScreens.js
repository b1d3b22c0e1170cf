import PhotoViewer from "../../pages/Photos/PhotoViewer";

export const mediaScreens = { PhotoViewer };
