import type { Product } from '@topoff/core/schemas/billing';
import type { Billing, BillingBackend, PurchaseOutcome } from '../src/services/adapters/billing';

interface StoreSheet {
  title: string;
  message: string;
  choices: readonly { label: string; answer: PurchaseOutcome }[];
}

interface Device {
  apiUrl: string;
  fetch: typeof fetch;
  ask(sheet: StoreSheet): Promise<PurchaseOutcome | undefined>;
}

const PRICES: Record<Product['period'], string> = { month: '$9.99', year: '$79.99' };

/** An app store that charges nothing. Only the dev server trusts its receipts. */
export class FakeBilling implements Billing {
  private readonly backend: BillingBackend;
  private readonly device: Device;

  constructor(backend: BillingBackend, device: Device) {
    this.backend = backend;
    this.device = device;
  }

  listProducts = async () =>
    (await this.backend.products()).map(product => ({ ...product, price: PRICES[product.period] }));

  entitlements = () => this.backend.entitlements();

  restore = () => this.backend.entitlements();

  purchase = async (productId: string): Promise<PurchaseOutcome> => {
    const product = (await this.listProducts()).find(({ id }) => id === productId);
    if (!product) return 'unavailable';
    const outcome = await this.device.ask({
      title: 'Test store',
      message: `${product.title}, ${product.price} a ${product.period}. Nothing is charged.`,
      choices: [
        { label: 'Buy', answer: 'purchased' },
        { label: 'Decline the payment', answer: 'refused' },
        { label: 'Cancel', answer: 'canceled' },
      ],
    });
    if (outcome === 'purchased') await this.backend.redeem(await this.issueReceipt(productId));
    return outcome ?? 'canceled';
  };

  private async issueReceipt(productId: string): Promise<string> {
    const response = await this.device.fetch(`${this.device.apiUrl}/dev/receipts`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ userId: this.backend.userId, productId }),
    });
    if (!response.ok) throw new Error(`The dev server issued no receipt (${response.status}).`);
    const { receipt } = await response.json();
    return receipt;
  }
}
