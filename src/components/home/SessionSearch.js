import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useVehicles } from "../../hooks/settings/useVehicles.js";
import {
  AppText,
  Banner,
  Button,
  IconButton,
  OptionRow,
  Row,
  SheetModal,
  TextField,
} from "../common/index.js";

/** Narrows the search's `field` to one of `options`, each `{id, name}`. */
const Filter = ({ search, field, options }) => {
  const { t } = useTranslation("season", { keyPrefix: "search" });
  const [isOpen, setOpen] = useState(false);
  const all = { id: undefined, name: t(`all.${field}`) };
  const chosen = options.find(({ id }) => id === search.filter[field]) ?? all;
  const choose = ({ id }) => {
    search.change({ [field]: id });
    setOpen(false);
  };
  return (
    <>
      <Button
        label={chosen.name}
        icon="filter-variant"
        variant={chosen === all ? "secondary" : "primary"}
        style={styles.fill}
        onPress={() => setOpen(true)}
      />
      <SheetModal visible={isOpen} title={t(field)} onClose={() => setOpen(false)}>
        {[all, ...options].map((option) => (
          <OptionRow
            key={String(option.id)}
            title={option.name}
            selected={option === chosen}
            onPress={() => choose(option)}
          />
        ))}
      </SheetModal>
    </>
  );
};

/** `search` comes from `useSessionSearch`. */
export const SessionSearch = ({ search }) => {
  const { t } = useTranslation("season");
  const vehicles = [...(useVehicles().data ?? []), { id: null, name: t("noVehicle") }];
  return (
    <>
      <Row>
        <TextField
          hideLabel
          label={t("search.open")}
          placeholder={t("search.placeholder")}
          autoFocus
          autoCorrect={false}
          returnKeyType="search"
          value={search.filter.text}
          onChangeText={(text) => search.change({ text })}
          style={styles.fill}
        />
        <IconButton icon="close" label={t("search.close")} onPress={search.end} />
      </Row>
      <Row style={styles.filters}>
        <Filter search={search} field="trackId" options={search.tracks} />
        <Filter search={search} field="vehicleId" options={vehicles} />
      </Row>
      {search.error && <Banner tone="danger" message={search.error.message} />}
      {search.ids?.length > 0 && (
        <AppText variant="secondary" aria-live="polite">
          {t("search.found", { count: search.ids.length })}
        </AppText>
      )}
    </>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 }, filters: { alignItems: "stretch" } });
