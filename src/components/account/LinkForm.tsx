import type { ReactElement } from 'react';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useOperation } from '@/hooks/useOperation';
import { linkAccount } from '@/operations/session/linkAccount';
import { describeError } from '@/translations/describeError';
import type { CloudRegion, InverterAccount } from '@/types/account';

interface LinkFormProps {
  /** The account whose session has ended. */
  previousAccount?: InverterAccount;
  isDisabled: boolean;
}

const REGIONS: CloudRegion[] = ['region1', 'region2'];

export function LinkForm({
  previousAccount,
  isDisabled,
}: LinkFormProps): ReactElement {
  const { t } = useTranslation();
  const passwordInput = useRef<TextInput>(null);
  const [username, setUsername] = useState(previousAccount?.username ?? '');
  const [password, setPassword] = useState('');
  const [region, setRegion] = useState(previousAccount?.region ?? 'region2');
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const link = useOperation(linkAccount, { onError: undefined });

  function submit(): void {
    setWasSubmitted(true);
    if (username.trim() && password && !isDisabled && !link.isPending) {
      link.mutate({ username, password, region });
    }
  }

  function getRequiredError(field: string, text: string): string | undefined {
    return wasSubmitted && !text ? t('input.required', { field }) : undefined;
  }

  return (
    <Card>
      <TextField
        label={t('account.username')}
        value={username}
        onChangeText={setUsername}
        error={getRequiredError(t('account.username'), username.trim())}
        inputMode="email"
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <TextField
        ref={passwordInput}
        label={t('account.password')}
        value={password}
        onChangeText={setPassword}
        error={getRequiredError(t('account.password'), password)}
        secureTextEntry={!isPasswordVisible}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submit}
        trailing={
          <IconButton
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            color="onSurfaceVariant"
            label={t(
              isPasswordVisible
                ? 'account.hidePassword'
                : 'account.showPassword',
            )}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      <View style={styles.region}>
        <SegmentedControl
          isInset
          label={t('account.region')}
          options={REGIONS.map(value => ({
            value,
            label: t(`account.regions.${value}`),
          }))}
          value={region}
          onChange={setRegion}
        />
        <Text variant="caption">{t('account.regionHint')}</Text>
      </View>
      {link.error && !isDisabled && (
        <Notice tone="error" message={describeError(link.error)} />
      )}
      <Button
        label={t(link.isPending ? 'account.linking' : 'account.link')}
        isBusy={link.isPending}
        isDisabled={isDisabled}
        onPress={submit}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ region: { gap: 6 } });
