import { useNavigation } from "@react-navigation/native";
import { ListRow } from "../common/index.js";

export const HelpPageRows = ({ pages }) => {
  const navigation = useNavigation();
  return pages.map(({ id, title, summary }) => (
    <ListRow
      key={id}
      title={title}
      subtitle={summary}
      onPress={() => navigation.push("HelpPage", { pageId: id })}
    />
  ));
};
