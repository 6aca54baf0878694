/** Reads the photo at a position on the page. The uniforms are the rows of a `Homography`. */
const PROJECTION_SOURCE = `
uniform shader photo;
uniform float3 rowX;
uniform float3 rowY;
uniform float3 rowDepth;
uniform float2 outputSize;

const float3 LUMINANCE_WEIGHTS = float3(0.299, 0.587, 0.114);

float3 readPage(float2 position) {
  float3 point = float3(position / outputSize, 1.0);
  return photo.eval(float2(dot(rowX, point), dot(rowY, point)) / dot(rowDepth, point)).rgb;
}`;

/** One pixel per cell of the page: the mean of 16 samples, in which print has almost no weight. */
export const PAPER_SHADER_SOURCE = `${PROJECTION_SOURCE}

half4 main(float2 position) {
  float4 sum = float4(0.0);
  for (int row = 0; row < 4; row++) {
    for (int column = 0; column < 4; column++) {
      float3 color = readPage(position + (float2(float(column), float(row)) - 1.5) / 4.0);
      sum += pow(2.0 * dot(color, LUMINANCE_WEIGHTS) + 0.1, 12.0) * float4(color, 1.0);
    }
  }
  return half4(sum.rgb / sum.a, 1.0);
}`;

export const PAGE_SHADER_SOURCE = `${PROJECTION_SOURCE}

uniform shader lighting;
uniform float2 lightingSize;
uniform float blackLevel;
uniform float whiteLevel;
uniform float saturation;
uniform float darkening;

half4 main(float2 position) {
  float3 color = readPage(position) / lighting.eval(position / outputSize * lightingSize).rgb;
  color = mix(float3(dot(color, LUMINANCE_WEIGHTS)), color, saturation);
  color = saturate((color - blackLevel) / (whiteLevel - blackLevel));
  // Steepest near white, so that faint print gains contrast.
  return half4(color - darkening * color * color * (1.0 - color), 1.0);
}`;
