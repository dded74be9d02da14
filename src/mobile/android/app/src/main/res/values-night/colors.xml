<resources>
  <color name="window_background">#0F1513</color>
</resources>
