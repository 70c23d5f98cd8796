import { useTranslation } from 'react-i18next';
import { CRITERION_RANGES } from '#rules/criteria.js';
import { wholeNumber } from '#rules/fields.js';
import FormInput from '../../layout/formInput';
import RangeSlider from '../../layout/rangeSlider';
import Row from '../../layout/row';
import TightText from '../../layout/tightText';

/** Age or height: dragged for speed, or typed for exactness. */
export default function RangeField({ form, name, values }) {
  const { t } = useTranslation();
  const limits = CRITERION_RANGES[name];
  const ends = [`${name}Min`, `${name}Max`];
  const read = (end, otherwise) => wholeNumber(limits).safeParse(values[end]).data ?? otherwise;
  return (
    <>
      <RangeSlider
        {...limits}
        labels={ends.map((end) => t(`criteria.knob.${end}`))}
        value={[read(ends[0], limits.min), read(ends[1], limits.max)]}
        onChange={([low, high]) => form.setFields({ [ends[0]]: low, [ends[1]]: high })}
      />
      {/* A label that wrapped would push its box below the other. */}
      <TightText>
        <Row gap="md" align="flex-start">
          {ends.map((end) => (
            <FormInput
              key={end}
              form={form}
              name={end}
              grow
              inputMode="numeric"
              label={t(`criteria.${end}`)}
            />
          ))}
        </Row>
      </TightText>
    </>
  );
}
