import type { ReactElement } from 'react';
import { SelectField } from '../../../../components/forms/SelectField';
import type { PickerOption } from '../../../../components/overlays/OptionRow';
import type { ImportOptions, ImportReport } from '../../../../types/catalogue';

const ENCODING_OPTIONS: PickerOption<string>[] = [
  { value: 'cp1252', label: 'Western European', description: 'English, Spanish, French, German' },
  { value: 'cp1250', label: 'Central European', description: 'Polish, Czech, Hungarian' },
  { value: 'mac-roman', label: 'Western European (older Mac)' },
  { value: 'cp850', label: 'Western European (MS-DOS)' },
  { value: 'utf-8', label: 'Unicode (UTF-8)' },
  { value: 'cp1256', label: 'Arabic' },
  { value: 'cp1257', label: 'Baltic' },
  { value: 'gb18030', label: 'Chinese (simplified)' },
  { value: 'big5', label: 'Chinese (traditional)' },
  { value: 'cp1251', label: 'Cyrillic' },
  { value: 'koi8-r', label: 'Cyrillic (KOI8)' },
  { value: 'cp1253', label: 'Greek' },
  { value: 'cp1255', label: 'Hebrew' },
  { value: 'cp932', label: 'Japanese' },
  { value: 'cp949', label: 'Korean' },
  { value: 'cp874', label: 'Thai' },
  { value: 'cp1254', label: 'Turkish' },
  { value: 'cp1258', label: 'Vietnamese' },
];

export interface ImportOptionProps {
  report: ImportReport;
  options: ImportOptions;
  onChangeOptions(options: ImportOptions): void;
}

/** The choices that the file itself leaves open: its sheet and its encoding. */
export function SourceFields({
  report,
  options,
  onChangeOptions,
}: ImportOptionProps): ReactElement {
  const { sheetName, sheetNames = [], uncertainEncoding } = report.source;
  return (
    <>
      {sheetNames.length > 1 && (
        <SelectField
          label="Sheet"
          hint={`This file has ${sheetNames.length} sheets. Import them one at a time.`}
          options={sheetNames.map(name => ({ value: name, label: name }))}
          value={options.sheetName ?? sheetName ?? null}
          // Another sheet has other columns, so the mapping is dropped.
          onChange={name => onChangeOptions({ sheetName: name })}
        />
      )}
      {uncertainEncoding ? (
        <SelectField
          label="Text read as"
          hint="If accented letters look wrong below, choose another alphabet."
          placeholder={uncertainEncoding}
          options={ENCODING_OPTIONS}
          value={options.encoding ?? uncertainEncoding}
          onChange={encoding => onChangeOptions({ ...options, encoding })}
        />
      ) : null}
    </>
  );
}
