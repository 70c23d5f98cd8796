import { useTranslation } from 'react-i18next';
import { CITIES_BY_REGION } from '#rules/vocabulary.js';
import CheckRow from '../../layout/checkRow';
import ChipGroup from '../../layout/chipGroup';
import Stack from '../../layout/stack';

/** Cities by region, where a whole region is one tap. */
export default function CityChips({ value, onChange }) {
  const { t } = useTranslation();
  return Object.entries(CITIES_BY_REGION).map(([region, cities]) => {
    const elsewhere = value.filter((city) => !cities.includes(city));
    return (
      <Stack key={region} gap="xs">
        <CheckRow
          label={t(`region.${region}`)}
          value={cities.every((city) => value.includes(city))}
          onChange={(on) => onChange(on ? [...elsewhere, ...cities] : elsewhere)}
        />
        <ChipGroup
          multiple
          label={t(`region.${region}`)}
          choices={cities.map((city) => ({ value: city, label: t(`city.${city}`) }))}
          value={value}
          onChange={onChange}
        />
      </Stack>
    );
  });
}
