export const editorRoutes = <></>;
