import { useTranslation } from "react-i18next";
import { formatBytes } from "../../../core/utils/format.js";
import { ListRow } from "../common/index.js";

export const FILE_ICONS = { log: "map-marker-path", picture: "image" };

export const FileRow = ({ file: { kind, label, size }, ...props }) => {
  const { t } = useTranslation("support");
  return (
    <ListRow
      icon={FILE_ICONS[kind]}
      title={t(`files.name.${kind}`)}
      subtitle={label && `${label} · ${formatBytes(size)}`}
      {...props}
    />
  );
};
