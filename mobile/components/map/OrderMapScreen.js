import { decodePolyline, sliceRemainingRoute } from "@kawo/domain";
import { useMemo } from "react";
import { useServices } from "../../context/ServicesContext.js";
import { useTracking } from "../../hooks/shared/useTracking.js";
import { MapScreen } from "./MapScreen.js";

const selectRoutePolyline = (tracking) => tracking.routePolyline;

/** A MapScreen with an order's vendor, destination, route and rider. A new position re-renders only LiveRoute. */
export function OrderMapScreen({ order, isDark, ...props }) {
  const { Marker } = useServices().map;
  const routePolyline = useTracking(order.id, selectRoutePolyline);
  const routePoints = useMemo(() => (routePolyline ? decodePolyline(routePolyline) : []), [routePolyline]);
  const { vendor, addressSnapshot } = order;

  const layers = (
    <>
      <Marker kind="vendor" point={vendor} label={vendor.name} />
      <Marker kind="destination" point={addressSnapshot} label="Delivery address" />
      <LiveRoute orderId={order.id} routePoints={routePoints} />
    </>
  );
  const focusPoints = [vendor, addressSnapshot, ...routePoints];
  return <MapScreen mapProps={{ isDark, focusPoints, children: layers }} {...props} />;
}

function LiveRoute({ orderId, routePoints }) {
  const { Marker, Route } = useServices().map;
  const { riderLocation, travelledMeters } = useTracking(orderId) ?? {};
  return (
    <>
      {routePoints.length > 1 && <Route points={sliceRemainingRoute(routePoints, travelledMeters)} />}
      {riderLocation && <Marker kind="rider" point={riderLocation} heading={riderLocation.heading} label="Rider" />}
    </>
  );
}
