import {OperatorError} from '../errors/operator-error';
import {listTradePoints, registerDevice} from '../providers/kaspi';
import {KaspiSettings, readSettings} from '../settings';

const DEVICE_ID = 'boxing-club';

function explainFailure(error: Error): never {
  throw new OperatorError(
    `${error.message}. Check KASPI_URL and KASPI_API_KEY.`,
  );
}

/** The trade point need not be named if the contract has only one. */
export async function registerWithKaspi(tradePointId?: string): Promise<void> {
  const kaspi = readSettings(KaspiSettings, process.env);
  const points = await listTradePoints(kaspi).catch(explainFailure);
  const [point, ...others] = points.filter(
    ({TradePointId}) => !tradePointId || String(TradePointId) === tradePointId,
  );
  if (!point || others.length > 0) {
    const lines = points.map(
      ({TradePointId, TradePointName}) =>
        `  ${TradePointId}  ${TradePointName}`,
    );
    throw new OperatorError(
      [
        `Kaspi lists ${points.length} trade points. Name one: boxing-club kaspi-register <id>`,
        ...lines,
      ].join('\n'),
    );
  }
  const token = await registerDevice(kaspi, DEVICE_ID, point).catch(
    explainFailure,
  );
  console.log(
    `Registered at ${point.TradePointName}. Add this to the server's settings:`,
  );
  console.log(`KASPI_DEVICE_TOKEN=${token}`);
}
