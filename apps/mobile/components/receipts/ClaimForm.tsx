import type { FormikHelpers } from 'formik';
import type { ReactNode } from 'react';
import { useIsOnline, useTranslation } from '../../hooks';
import {
  DetailHeader,
  Form,
  FormScreen,
  Notice,
  SubmitButton,
  type SubmitOutcome,
  UnsavedChangesGuard,
} from '../ui';
import { ClaimErrorSheet } from './ClaimErrorSheet';
import { type ClaimValues, createClaimSchema, toInvoiceDetails } from './claimValues';
import { CufeField } from './CufeField';
import { InvoiceDetailFields } from './InvoiceDetailFields';
import type { ReceiptClaimState } from './useReceiptClaim';

interface ClaimFormProps {
  claim: ReceiptClaimState;
  /** Without it, the form asks for the CUFE. */
  scannedText?: string;
}

/** Asks for the CUFE if none was scanned, and for the details that the API reports as missing. */
export function ClaimForm({ claim, scannedText }: ClaimFormProps): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const isOnline = useIsOnline();
  const { missingFields } = claim;
  const needsDetails = missingFields.length > 0;

  async function handleSubmit(
    values: ClaimValues,
    helpers: FormikHelpers<ClaimValues>,
  ): Promise<SubmitOutcome> {
    // Submitting touches every field, so a field that the reply adds would start with its error.
    helpers.setFormikState((state) => ({ ...state, touched: {}, submitCount: 0 }));
    const invoiceDetails = toInvoiceDetails(values);
    const receipt = await claim.submitClaim({ raw: values.raw, invoiceDetails });
    return receipt ? 'saved' : 'unsaved';
  }

  return (
    <Form<ClaimValues>
      initialValues={{
        raw: scannedText ?? '',
        venue: null,
        issueDate: '',
        buyerId: '',
        amount: '',
      }}
      validationSchema={createClaimSchema(translator, missingFields)}
      onSubmit={handleSubmit}
    >
      <FormScreen
        header={
          <DetailHeader title={t(needsDetails ? 'receipts.detailsTitle' : 'receipts.enterCufe')} />
        }
        footer={
          <>
            {!isOnline && <Notice icon="cloud-off-outline" message={t('receipts.offline')} />}
            <SubmitButton
              label={t('receipts.claimCoins')}
              isDisabled={!isOnline || claim.isSubmitting}
            />
          </>
        }
      >
        {needsDetails && <InvoiceDetailFields fields={missingFields} />}
        {scannedText === undefined && <CufeField />}
      </FormScreen>
      <ClaimErrorSheet claim={claim} onClose={claim.dismissError} />
      <UnsavedChangesGuard />
    </Form>
  );
}
