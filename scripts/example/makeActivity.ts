import { readFileSync } from "node:fs";
import { zipOf } from "../../apps/server/src/testing/samples";

interface Activity {
  kind: "interactive" | keyof typeof editions;
  title: string;
  steps: unknown[];
}

const editions = {
  scorm12: {
    version: "1.2",
    namespaces: 'xmlns="http://www.imsproject.org/xsd/imscp_rootv1p1p2" xmlns:adlcp="http://www.adlnet.org/xsd/adlcp_rootv1p2"',
    typeAttribute: "adlcp:scormtype",
  },
  scorm2004: {
    version: "2004 4th Edition",
    namespaces: 'xmlns="http://www.imsglobal.org/xsd/imscp_v1p1" xmlns:adlcp="http://www.adlnet.org/xsd/adlcp_v1p3"',
    typeAttribute: "adlcp:scormType",
  },
};

/** A zip of activity.html with these steps in it, and a manifest if it is a SCORM package. */
export function makeActivity(activity: Activity): Promise<Buffer> {
  const page = readFileSync(new URL("./activity.html", import.meta.url), "utf8")
    .replaceAll("THE_TITLE", activity.title)
    .replace("THE_ACTIVITY", () => JSON.stringify(activity).replaceAll("<", "\\u003c"));
  if (activity.kind === "interactive") return zipOf({ "index.html": page });

  const { version, namespaces, typeAttribute } = editions[activity.kind];
  const manifest = `<?xml version="1.0" encoding="UTF-8"?>
<manifest identifier="activity" ${namespaces}>
  <metadata><schema>ADL SCORM</schema><schemaversion>${version}</schemaversion></metadata>
  <organizations default="main">
    <organization identifier="main">
      <title>${activity.title}</title>
      <item identifier="scenes" identifierref="page"><title>${activity.title}</title></item>
    </organization>
  </organizations>
  <resources>
    <resource identifier="page" type="webcontent" ${typeAttribute}="sco" href="index.html"><file href="index.html"/></resource>
  </resources>
</manifest>
`;
  return zipOf({ "imsmanifest.xml": manifest, "index.html": page });
}
