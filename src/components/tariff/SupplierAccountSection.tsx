import type { ReactElement } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import type { TextFieldProps } from '@/components/ui/TextField';
import { TextField } from '@/components/ui/TextField';
import type { SupplierLogin } from '@/domain/tariff/supplierLogin';
import { validateSupplierLogin } from '@/domain/tariff/supplierLogin';

import type { TariffSectionProps } from './TariffSectionProps';

export function SupplierAccountSection({
  draft: { login, linkedAccountNumber },
  onChange,
}: TariffSectionProps): ReactElement {
  const { t } = useTranslation();
  const [isKeyShown, setIsKeyShown] = useState(false);
  const issues = validateSupplierLogin(login);

  function getFieldProps(field: keyof SupplierLogin): TextFieldProps {
    const label = t(`tariff.account.${field}`);
    const cause = issues.find(issue => issue.field === field)?.cause;
    return {
      label,
      value: login[field],
      error: cause && t(`tariff.account.${cause}`, { field: label }),
      onChangeText: text => onChange({ login: { ...login, [field]: text } }),
    };
  }

  if (linkedAccountNumber) {
    return (
      <ListGroup title={t('tariff.account.title')}>
        <ListRow
          icon="link-variant"
          title={t('tariff.account.linked')}
          description={linkedAccountNumber}
          trailing={
            <Button
              variant="text"
              label={t('tariff.account.unlink')}
              onPress={() => onChange({ linkedAccountNumber: undefined })}
            />
          }
        />
      </ListGroup>
    );
  }
  return (
    <>
      <SectionTitle title={t('tariff.account.optionalTitle')} />
      <Card>
        <Text variant="caption">{t('tariff.account.description')}</Text>
        <TextField
          {...getFieldProps('accountNumber')}
          autoCapitalize="characters"
          hint={t('tariff.account.accountNumberHint')}
        />
        <TextField
          {...getFieldProps('apiKey')}
          secureTextEntry={!isKeyShown}
          autoComplete="off"
          hint={t('tariff.account.apiKeyHint')}
          trailing={
            <IconButton
              icon={isKeyShown ? 'eye-off-outline' : 'eye-outline'}
              color="onSurfaceVariant"
              label={t(`tariff.account.${isKeyShown ? 'hideKey' : 'showKey'}`)}
              onPress={() => setIsKeyShown(!isKeyShown)}
            />
          }
        />
      </Card>
    </>
  );
}
