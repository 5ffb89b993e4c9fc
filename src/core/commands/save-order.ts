import type { Transaction } from '../store/transaction';

export interface Order {
  of: 'plants' | 'regions';
  regionId: string | null;
  ids: string[];
}

export async function saveOrders(tx: Transaction, seasonId: string, orders: readonly Order[]): Promise<void> {
  await tx.createMany(
    'ordering',
    orders.map((order) => ({ id: `order:${order.of}:${order.regionId ?? seasonId}`, seasonId, ...order })),
  );
}
