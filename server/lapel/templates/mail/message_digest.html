{% extends "mail/base.html" %}
{% from "mail/macros.html" import render_button, render_panel %}
{% block preheader %}
{% for conversation in conversations[:1] %}
{{ conversation.previews[-1].sender_name }}: {{ conversation.previews[-1].text }}
{% endfor %}
{% endblock %}
{% block content %}
{% for conversation in conversations %}
{% call render_panel() %}
<p style="margin: 6px 0;">
  <a href="{{ public_url }}/conversations/{{ conversation.id }}/open" style="color: #16233F; font-weight: bold; text-decoration: none;">{{ conversation.group_name or conversation.previews[0].sender_name }}</a><br>
  <span class="secondary" style="color: #586784; font-size: 13px;">{{ conversation.message_count }} unread</span>
</p>
{% for preview in conversation.previews %}
<p style="margin: 6px 0;">
  {% if conversation.group_name %}<span class="secondary" style="color: #586784;">{{ preview.sender_name }}:</span>{% endif %}
  {{ preview.text }}
</p>
{% endfor %}
{% endcall %}
{% else %}
<p>Verify your email address in the app to see previews here.</p>
{% endfor %}
{{ render_button("Read and reply", public_url ~ "/conversations/" ~ first_conversation_id ~ "/open") }}
{% endblock %}
